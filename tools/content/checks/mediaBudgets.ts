import { sumValues } from '@/lib/arrays';
import { isVideoPath } from '@/lib/content/mediaPaths';

import { getMean } from '../../common/statistics';
import type { FileSizes } from '../files';
import type { Violation } from '../violation';

const BYTES_PER_KB = 1000;
const BYTES_PER_MB = 1_000_000;

interface MediaMeasurement {
  label: string;
  size: number;
  maxSize: number;
  unit: 'KB' | 'MB';
}

export function measureMedia(mediaSizes: FileSizes): MediaMeasurement[] {
  const files = [...mediaSizes];
  const stillSizes = files.filter(([asset]) => !isVideoPath(asset)).map(([, size]) => size);
  const videoSizes = files.filter(([asset]) => isVideoPath(asset)).map(([, size]) => size);
  return [
    { label: 'mean still size', size: getMean(stillSizes) / BYTES_PER_KB, maxSize: 50, unit: 'KB' },
    {
      label: 'mean video size',
      size: getMean(videoSizes) / BYTES_PER_KB,
      maxSize: 200,
      unit: 'KB',
    },
    {
      label: 'total media size',
      size: sumValues([...mediaSizes.values()]) / BYTES_PER_MB,
      maxSize: 45,
      unit: 'MB',
    },
  ];
}

export function checkMediaBudgets(mediaSizes: FileSizes): Violation[] {
  return measureMedia(mediaSizes)
    .filter(({ size, maxSize }) => size > maxSize)
    .map(({ label, size, maxSize, unit }) => ({
      scope: 'bank',
      ids: [],
      message: `${label} is ${size.toFixed(1)} ${unit}, expected at most ${maxSize} ${unit}`,
    }));
}
