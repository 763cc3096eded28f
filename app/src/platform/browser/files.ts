import { getDocumentAsync } from 'expo-document-picker';
import type { DeviceFiles, PickedFile } from '../platform';

const OBJECT_URL_LIFETIME_MS = 60_000;

async function pickDocument(mimeTypes: string[]): Promise<PickedFile | null> {
  const asset = (await getDocumentAsync({ type: mimeTypes, base64: false })).assets?.[0];
  if (!asset?.file) {
    return null;
  }
  const { file, uri } = asset;
  return {
    uri,
    name: file.name,
    size: file.size,
    readBytes: async () => new Uint8Array(await file.arrayBuffer()),
  };
}

export const browserFiles: DeviceFiles = {
  pickDocument,
  pickImage: () => pickDocument(['image/png', 'image/jpeg', 'image/webp']),
  async saveFile({ fileName = 'download', bytes, contentType }): Promise<void> {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([bytes as BlobPart], { type: contentType }));
    link.download = fileName;
    link.click();
    setTimeout(() => URL.revokeObjectURL(link.href), OBJECT_URL_LIFETIME_MS);
  },
  async printHtml(html): Promise<void> {
    const frame = document.createElement('iframe');
    frame.style.cssText = 'position:fixed;width:0;height:0;border:0';
    frame.sandbox.add('allow-modals', 'allow-same-origin');
    frame.srcdoc = html;
    frame.addEventListener('load', () => {
      frame.contentWindow?.addEventListener('afterprint', () => frame.remove());
      frame.contentWindow?.print();
    });
    document.body.append(frame);
  },
};
