export type CommerceTables = Record<never, never>;
