import { CONTENT_DIRECTORY, MEDIA_DIRECTORY } from '../common/directories';
import { runChecks } from './checks/runChecks';
import { readFileSizes, readFileTexts } from './files';
import { parseContent, type ParsedContent } from './parseContent';

/** Reads `content/`. The violations are limited to file and schema errors. */
export function loadBundledContent(): ParsedContent {
  return parseContent(readFileTexts(CONTENT_DIRECTORY, '.json'));
}

/** Reads `content/` and `assets/media/`, and returns the bank with all of its violations. */
export function auditBundledContent(): ParsedContent {
  const { bank, violations } = loadBundledContent();
  return { bank, violations: [...violations, ...runChecks(bank, readFileSizes(MEDIA_DIRECTORY))] };
}
