import type { Option, Scene, ScoredItem } from '@/lib/content/schema';

/** A `choice` item has one side, whose label is not shown. The other kinds have two. */
export interface ItemSide {
  label: 'A' | 'B' | 'Usually' | 'Today';
  scene: Scene;
  mediaPath: string;
  description: string;
}

export interface OptionSelection {
  selectedOption: Option | undefined;
  onSelect: (option: Option) => void;
}

export interface SideRadio {
  isSelected: boolean;
  onPress: () => void;
}

export function getItemSides(item: ScoredItem): [ItemSide] | [ItemSide, ItemSide] {
  const isPair = item.kind === 'pair';
  const firstSide: ItemSide = {
    label: isPair ? 'A' : 'Usually',
    scene: item.scene,
    mediaPath: item.mediaAsset ?? '',
    description: item.description ?? '',
  };
  const secondSide: ItemSide = {
    label: isPair ? 'B' : 'Today',
    scene: item.sceneB ?? item.scene,
    mediaPath: item.mediaAssetB ?? '',
    description: item.descriptionB ?? '',
  };
  return item.kind === 'choice' ? [firstSide] : [firstSide, secondSide];
}

/** A pair's sides are its options, in order. Returns undefined when the side is not selectable. */
export function getSideRadio(
  item: ScoredItem,
  sideIndex: number,
  selection: OptionSelection | undefined,
): SideRadio | undefined {
  const option = item.options[sideIndex];
  if (!selection || !option) return undefined;
  return {
    isSelected: option === selection.selectedOption,
    onPress: () => selection.onSelect(option),
  };
}
