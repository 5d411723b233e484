import { MAX_BACKUP_MB } from "../constants/backup";

const QUOTE_LENGTH = 40;

/** What a checked file holds, and what restoring it does. */
export function previewText(backup, { t, language }) {
  const numbers = new Intl.NumberFormat(language);
  const lines = ["tasks", "habits", "habitLogs", "reminders"].map((list) => {
    const count = backup[list].length;
    return `•  ${t(`backup.count.${list}`, { count, number: numbers.format(count) })}`;
  });
  return [t("backup.holds"), ...lines, "", t("backup.replaces")].join("\n");
}

export function outcomeText({ job, name, problem }, words) {
  const { t } = words;
  if (!problem) return t(`backup.done.${job}`, { name });
  const cause = problemText(problem, words);
  return job === "export" ? cause : `${cause} ${t("backup.unchanged")}`;
}

function problemText({ reason, list, position, record, field, value, rule }, { t }) {
  const cause = t(`backup.problem.${reason}`, {
    field,
    value: quote(value),
    rule: rule && t([`backup.invalid.${rule}`, `invalid.${rule}`]),
    limit: MAX_BACKUP_MB,
  });
  if (!list) return cause;

  const name = record?.title ?? record?.name ?? record?.date;
  const place = t(`backup.place.${list}`, { position });
  return `${place}${typeof name === "string" && name.trim() ? ` (${quote(name)})` : ""}: ${cause}`;
}

function quote(value) {
  if (typeof value === "object" && value) return Array.isArray(value) ? "[…]" : "{…}";
  if (typeof value !== "string") return String(value);
  const letters = [...value.slice(0, QUOTE_LENGTH * 2 + 1)];
  return `“${letters.slice(0, QUOTE_LENGTH).join("")}${letters.length > QUOTE_LENGTH ? "…" : ""}”`;
}
