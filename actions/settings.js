import { putSettings } from "../storage/settings";
import { commit, reportFailure } from "./commit";

/** Takes the changes, or a function of the board data that gives them. Resolves to whether saved. */
export function changeSettings(changes) {
  return reportFailure(
    commit(async (db, data) => {
      const changed = typeof changes === "function" ? changes(data) : changes;
      await putSettings(db, changed);
      return { ...data, settings: { ...data.settings, ...changed } };
    }),
  );
}
