import { auditBundledContent } from './bundledContent';
import { formatViolation } from './violation';

test('the bundled content has no violations', () => {
  expect(auditBundledContent().violations.map(formatViolation)).toEqual([]);
});
