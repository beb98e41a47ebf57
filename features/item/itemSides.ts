import type { Option, Scene, ScoredItem } from '@/lib/content/schema';

/** One of the two moments of a `pair` or `whatChanged` item. */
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

export function getItemSides(item: ScoredItem): [ItemSide, ItemSide] {
  const isPair = item.kind === 'pair';
  return [
    {
      label: isPair ? 'A' : 'Usually',
      scene: item.scene,
      mediaPath: item.mediaAsset ?? '',
      description: item.description ?? '',
    },
    {
      label: isPair ? 'B' : 'Today',
      scene: item.sceneB ?? item.scene,
      mediaPath: item.mediaAssetB ?? '',
      description: item.descriptionB ?? '',
    },
  ];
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
