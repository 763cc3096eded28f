import decoderUrl from 'zxing-wasm/reader/zxing_reader.wasm';

/** By default the decoder is downloaded from a third party's CDN. */
export async function configureBundledQrDecoder(): Promise<void> {
  // expo-camera also loads this package with import(). A static import here would make Metro
  // move it to the common chunk, which every visitor downloads.
  const { prepareZXingModule } = await import('barcode-detector');
  prepareZXingModule({ overrides: { locateFile: () => decoderUrl } });
}
