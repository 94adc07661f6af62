export interface ForecastTables {}
