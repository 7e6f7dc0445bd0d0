export const MAX_ITEM_COUNT = 30;
export const MAX_SET_COUNT = 99;
export const MAX_REP_COUNT = 999;
export const MAX_DISTANCE_M = 50_000;
export const MAX_LOAD_KG = 1000;
export const MAX_WEEK_COUNT = 52;
export const MIN_SPLIT_COUNT = 2;
export const MAX_SPLIT_COUNT = 100;
