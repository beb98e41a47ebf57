// Command line entry point: prints the metrics of a simulated year of daily sessions.
import { measureLearning } from './learningMetrics';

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
