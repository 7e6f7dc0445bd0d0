import beep from '../../assets/audio/beep.wav';
import finished from '../../assets/audio/finished.wav';
import getReady from '../../assets/audio/get-ready.wav';
import go from '../../assets/audio/go.wav';
import intervalFour from '../../assets/audio/interval-four.wav';
import intervalThree from '../../assets/audio/interval-three.wav';
import intervalTwo from '../../assets/audio/interval-two.wav';
import lowTone from '../../assets/audio/low-tone.wav';
import nextStation from '../../assets/audio/next-station.wav';
import onYourMarks from '../../assets/audio/on-your-marks.wav';
import one from '../../assets/audio/one.wav';
import rest from '../../assets/audio/rest.wav';
import set from '../../assets/audio/set.wav';
import three from '../../assets/audio/three.wav';
import two from '../../assets/audio/two.wav';
import work from '../../assets/audio/work.wav';
import type { AudioClip } from './Audio';

export const audioAssets: Record<AudioClip, number> = {
  beep,
  finished,
  'get-ready': getReady,
  go,
  'interval-four': intervalFour,
  'interval-three': intervalThree,
  'interval-two': intervalTwo,
  'low-tone': lowTone,
  'next-station': nextStation,
  'on-your-marks': onYourMarks,
  one,
  rest,
  set,
  three,
  two,
  work,
};
