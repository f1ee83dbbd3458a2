import { gramsOf } from './basis.ts';
import type { LineContent } from './line-fields.ts';
import type { GoodsType } from './quotation-flow.ts';
import { foldText } from './text.ts';

const KARATS = /\b(\d\d?) ?(?:kt?|ct|karats?|carats?)\b/g;

const wordsOf = (text: string): string[] => foldText(text).match(/[\p{L}\p{M}\p{N}]+/gu) ?? [];

/**
 * One spelling for "22K gold", "Gold 22 kt" and "22k". Stored likenesses are made from it, so a change to it
 * needs a migration.
 */
export function materialKey(name: string): string {
  const words = wordsOf(foldText(name).replace(KARATS, '$1k gold'));
  return [...new Set(words)].sort().join(' ');
}

/** The metal of a piece, or else its stone. A percentage line is a charge, and made of nothing. */
function materialOf({ metal, stoneType, basis }: LineContent): string {
  return basis?.kind === 'percent' ? '' : materialKey(metal ?? stoneType ?? '');
}

/** The groups in which an approved line is filed, and in which past prices are looked for. */
export function likenessesOf(line: LineContent, type: GoodsType): string[] {
  if (type === 'raw_stone' && line.stoneType) return [`stone:${foldText(line.stoneType)}`];
  const material = type === 'jewellery' && materialOf(line);
  return [`item:${foldText(line.description)}`, ...(material ? [`material:${material}`] : [])];
}

/** From 0 for the same weight a piece to 1 for three times as much or more. */
function weightGap(one: LineContent, other: LineContent): number {
  const weightOf = gramsOf(one) ? gramsOf : (line: LineContent) => line.caratWeight;
  const [a, b] = [Number(weightOf(one)) / one.quantity, Number(weightOf(other)) / other.quantity];
  return a === b ? 0 : Math.min((Math.max(a, b) / Math.min(a, b) - 1) / 2, 1);
}

/** Those of the line's own metal or stone, closest first by description, then stone and weight. Ties keep their order. */
export function closestTo<Past extends LineContent>(
  line: LineContent,
  type: GoodsType,
  candidates: readonly Past[],
): Past[] {
  const material = type === 'jewellery' && materialOf(line);
  const words = new Set(wordsOf(line.description));
  const stone = foldText(line.stoneType ?? '');
  const distanceOf = (past: Past): number => {
    const others = new Set(wordsOf(past.description));
    const shared = [...others].filter((word) => words.has(word)).length;
    const wordGap = 1 - (2 * shared) / (words.size + others.size || 1);
    return 4 * wordGap + Number(foldText(past.stoneType ?? '') !== stone) + weightGap(line, past);
  };
  return candidates
    .filter((past) => !material || materialOf(past) === material)
    .map((past) => ({ past, distance: distanceOf(past) }))
    .sort((one, other) => one.distance - other.distance)
    .map(({ past }) => past);
}
