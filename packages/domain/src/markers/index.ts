export { MAXIMUM_EDL_EVENT_COUNT } from './edlFormat';
export * from './exportMarkers';
export { FRAME_RATES, frameRateSchema, supportsDropFrame } from './frameRates';
export * from './noteTimes';
export * from './planMarkers';
export { formatTimecode } from './timecode';
