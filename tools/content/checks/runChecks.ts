import type { ContentBank } from '@/lib/content/schema';

import type { FileSizes } from '../files';
import type { Violation } from '../violation';
import { checkAudienceCounts } from './audienceCounts';
import { checkBannedPhrases } from './bannedPhrases';
import { checkCastNames } from './castNames';
import { checkChatShare } from './chatShare';
import { checkCueReferences } from './cueReferences';
import { checkErrorTypes } from './errorTypes';
import { checkEvidence } from './evidence';
import { checkEyesFacesOptions, checkEyesFacesVariety } from './eyesFaces';
import { checkGlossary } from './glossary';
import { checkHeuristics } from './heuristics';
import { checkItemCounts, checkVideoCounts } from './itemCounts';
import { checkKindShares } from './kindShares';
import { checkMediaBudgets } from './mediaBudgets';
import { checkMediaFiles } from './mediaFiles';
import { checkMotifs } from './motifs';
import { checkNearDuplicates } from './nearDuplicates';
import { checkNullSignals } from './nullSignals';
import { checkOptions } from './options';
import { checkPairBalance } from './pairBalance';
import { checkPaths } from './paths';
import {
  checkPlotDeviceCounts,
  checkPlotDeviceReferences,
  checkRepeatedPlots,
} from './plotDevices';
import { checkSides } from './sides';
import { checkStories } from './stories';
import { checkStraightQuotes } from './straightQuotes';
import { checkUniqueIds } from './uniqueIds';
import { checkUniqueTitles } from './uniqueTitles';
import { checkVariantGroups, checkVariantCoverage } from './variantGroups';
import { checkExplanationLengths, checkSceneLengths } from './wordCounts';

const BANK_CHECKS: readonly ((bank: ContentBank) => Violation[])[] = [
  checkStraightQuotes,
  checkUniqueIds,
  checkUniqueTitles,
  checkOptions,
  checkErrorTypes,
  checkSides,
  checkEvidence,
  checkCastNames,
  checkCueReferences,
  checkVariantGroups,
  checkExplanationLengths,
  checkSceneLengths,
  checkBannedPhrases,
  checkNearDuplicates,
  checkPlotDeviceReferences,
  checkPlotDeviceCounts,
  checkRepeatedPlots,
  checkMotifs,
  checkEyesFacesOptions,
  checkPaths,
  checkStories,
  checkVariantCoverage,
  checkNullSignals,
  checkKindShares,
  checkPairBalance,
  checkChatShare,
  checkHeuristics,
  checkItemCounts,
  checkVideoCounts,
  checkAudienceCounts,
  checkEyesFacesVariety,
  checkGlossary,
];

export function runChecks(bank: ContentBank, mediaSizes: FileSizes): Violation[] {
  return [
    ...BANK_CHECKS.flatMap((check) => check(bank)),
    ...checkMediaFiles(bank, mediaSizes),
    ...checkMediaBudgets(mediaSizes),
  ];
}
