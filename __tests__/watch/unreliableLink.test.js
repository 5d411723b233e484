import * as fc from "fast-check";
import { checkItem } from "../../actions/checks";
import { TODAY } from "../../test/clock";
import { aHabit } from "../../test/records";
import { seed } from "../../test/seed";
import { deliver, pairWatch } from "../../test/watch/watch";
import { storedCount } from "../../test/widgets/stored";

function clearCount() {
  return checkItem({ itemId: "water", date: TODAY, change: { kind: "set", count: 0 } });
}

test("over a link that delays, repeats and reorders, every tap counts exactly once", async () => {
  await seed({ habits: [aHabit({ id: "water", dailyTarget: 50 })] });
  const watch = await pairWatch();
  const step = fc.tuple(fc.constantFrom("tap", "deliver", "answer"), fc.nat(), fc.boolean());

  const property = fc.asyncProperty(fc.array(step, { maxLength: 25 }), async (steps) => {
    await clearCount();
    await watch.sync();
    const inFlight = [watch.message()];
    let taps = 0;

    for (const [action, pick, live] of steps) {
      if (action === "tap") inFlight.push(watch.tap("water"));
      if (action === "deliver") await deliver(inFlight[pick % inFlight.length], { live });
      if (action === "answer") watch.receive();
      taps += action === "tap" ? 1 : 0;
      expect(watch.tiles()[0].count).toBe(taps);
    }
    await watch.sync();
    expect([storedCount("water"), watch.outbox]).toEqual([taps, []]);

    await clearCount();
    for (const message of inFlight) await deliver(message);
    expect(storedCount("water")).toBe(0);
  });
  await fc.assert(property, { seed: 7, numRuns: 20 });
});
