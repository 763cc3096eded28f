import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { launchImageLibraryAsync, UIImagePickerPreferredAssetRepresentationMode } from 'expo-image-picker';
import { printAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import type { DeviceFiles, PickedFile } from '../platform';

const EXPORT_DIRECTORY_NAME = 'Exports';
// The pickers copy each chosen file into these.
const PICKER_DIRECTORY_NAMES = ['DocumentPicker', 'ImagePicker'];

export function deleteCachedFiles(): void {
  for (const name of [EXPORT_DIRECTORY_NAME, ...PICKER_DIRECTORY_NAMES]) {
    const directory = new Directory(Paths.cache, name);
    if (directory.exists) {
      directory.delete();
    }
  }
}

function toPickedFile(uri: string, name: string | null | undefined): PickedFile {
  const file = new File(uri);
  return { uri, name: name ?? file.name, size: file.size, readBytes: () => file.bytes() };
}

export const phoneFiles: DeviceFiles = {
  async pickDocument(mimeTypes): Promise<PickedFile | null> {
    const asset = (await getDocumentAsync({ type: mimeTypes })).assets?.[0];
    return asset ? toPickedFile(asset.uri, asset.name) : null;
  },
  async pickImage(): Promise<PickedFile | null> {
    const result = await launchImageLibraryAsync({
      mediaTypes: 'images',
      quality: 0.7,
      // Converts HEIC photos to JPEG, which browsers can show.
      preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
    });
    const asset = result.assets?.[0];
    return asset ? toPickedFile(asset.uri, asset.fileName) : null;
  },
  async saveFile({ fileName = 'download', bytes, contentType }): Promise<void> {
    const file = new File(Paths.cache, EXPORT_DIRECTORY_NAME, fileName);
    file.create({ overwrite: true, intermediates: true });
    file.write(bytes);
    await shareAsync(file.uri, { mimeType: contentType });
  },
  async printHtml(html): Promise<void> {
    try {
      await printAsync({ html });
    } catch (error) {
      // iOS rejects with this code when the user closes the print dialog.
      if ((error as { code?: string }).code !== 'ERR_PRINT_INCOMPLETE') {
        throw error;
      }
    }
  },
};
