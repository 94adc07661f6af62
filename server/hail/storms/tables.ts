export interface StormTables {}
