// The layout of assets/data/cities.json, shared by its generator and its reader.

/** Coordinates are stored as integers, which take half the bytecode of decimals. */
export const UNITS_PER_DEGREE = 10_000;

/** The part of a region that lies in one zone. */
export interface AreaTable {
  countryCodes: string[];
  /** Empty where GeoNames has none. */
  regionNames: string[];
  /** The search words of the region's name and abbreviation, separated by spaces. */
  regionKeywords: string[];
  timezones: string[];
}

/** Parallel columns, most populous city first. */
export interface CityTable {
  names: string[];
  /** Empty where no Arabic-script name is certain. */
  arabicNames: string[];
  latitudes: number[];
  longitudes: number[];
  areaIndexes: number[];
  areas: AreaTable;
}
