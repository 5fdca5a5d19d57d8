import { Asset } from 'expo-asset';

/** Returns a file URI for a bundled asset. */
export async function getAssetUri(moduleId: number): Promise<string> {
  const asset = await Asset.fromModule(moduleId).downloadAsync();
  if (asset.localUri?.includes(':')) return asset.localUri;

  // In an Android release build, an image's localUri is the name of a drawable, not a file.
  const { localUri } = await Asset.fromURI(asset.uri).downloadAsync();
  if (localUri === null) throw new Error(`localUri of asset "${asset.name}" is null`);
  return localUri;
}
