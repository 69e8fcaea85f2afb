export const PAGE_SIZE = 50;

export interface Page<Row> {
  rows: Row[];
  hasMore: boolean;
}

/** Takes the result of a query that fetched one row more than `pageSize`. */
export function toPage<Row>(rows: Row[], pageSize = PAGE_SIZE): Page<Row> {
  return { rows: rows.slice(0, pageSize), hasMore: rows.length > pageSize };
}
