// The package has no types. This declares the part that the tests use.
declare module 'smpte-timecode' {
  export default function Timecode(
    timecodeOrFrameCount: string | number,
    frameRate: [numerator: number, denominator: number],
    isDropFrame: boolean,
  ): { frameCount: number; toString(): string };
}
