export interface OutlookTables {}
