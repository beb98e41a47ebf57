// Command line entry point: prints the metrics of simulated daily sessions.
import { measureLearning } from './learningMetrics';
import { measureVariety } from './varietyMetrics';

const rows = [0.5, 0.7, 0.9].flatMap((firstSightAccuracy) =>
  [false, true].map((fullUnlock) => {
    const metrics = measureLearning({
      firstSightAccuracy,
      fullUnlock,
      dayCount: 365,
      learnerCount: 20,
    });
    return {
      firstSightAccuracy,
      fullUnlock,
      ...metrics,
      levelUpRepeatShare: Number(metrics.levelUpRepeatShare.toFixed(3)),
    };
  }),
);

console.table(rows);
console.table([measureVariety(1000)]);
