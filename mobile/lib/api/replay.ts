/**
 * A replayed create returns the row of the first attempt, whose response was lost. Calls `update`
 * if `row` differs from `fields`, so that the edits made before the retry are not lost.
 */
export async function reconcileReplay<Row extends object>(
  row: Row,
  fields: { [Name in keyof Row]?: unknown },
  update: () => Promise<Row>,
): Promise<Row> {
  const names = Object.keys(fields) as (keyof Row)[];
  const isCurrent = names.every(
    (name) => JSON.stringify(row[name] ?? null) === JSON.stringify(fields[name] ?? null),
  );
  return isCurrent ? row : update();
}
