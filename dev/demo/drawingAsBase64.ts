import { base64 } from '@scure/base';
import { Asset } from 'expo-asset';

import type { Drawing } from '@/dev/sample/drawingNames';

const ASSETS: Record<Drawing, number> = {
  book: require('../sample/drawings/book.jpg'),
  bouquet: require('../sample/drawings/bouquet.jpg'),
  cake: require('../sample/drawings/cake.jpg'),
  cups: require('../sample/drawings/cups.jpg'),
  fruit: require('../sample/drawings/fruit.jpg'),
  scarf: require('../sample/drawings/scarf.jpg'),
  tea: require('../sample/drawings/tea.jpg'),
  toy: require('../sample/drawings/toy.jpg'),
  wine: require('../sample/drawings/wine.jpg'),
};

export default async function drawingAsBase64(drawing: Drawing): Promise<string> {
  const response = await fetch(Asset.fromModule(ASSETS[drawing]).uri);
  return base64.encode(new Uint8Array(await response.arrayBuffer()));
}
