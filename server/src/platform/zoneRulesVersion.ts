import moment from 'moment-timezone';

/** The release of the time zone database that this server carries, such as "2026f". */
export const ZONE_RULES_VERSION = moment.tz.dataVersion;
