import type {RadarRegion} from '../noaa/radarWms';

export interface RadarTables {
  /** The scans that NOAA listed at the region's last successful poll, oldest first. */
  radarRegions: {name: RadarRegion; scanTimes: Date[]};
  /** The `conus` scans that make up the animation. */
  radarFrames: {time: Date};
}
