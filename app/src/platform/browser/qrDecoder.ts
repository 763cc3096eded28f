import { prepareZXingModule } from 'barcode-detector';
import decoderUrl from 'zxing-wasm/reader/zxing_reader.wasm';

/** By default the decoder is downloaded from a third party's CDN. */
export function configureBundledQrDecoder(): void {
  prepareZXingModule({ overrides: { locateFile: () => decoderUrl } });
}
