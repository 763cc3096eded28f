import escapeHtml from 'escape-html';
import Link from 'lucide-react-native/icons/link';
import Printer from 'lucide-react-native/icons/printer';
import { toString as renderQrCode } from 'qrcode';
import type { ReactElement } from 'react';
import { defineMessages } from '../../i18n/defineMessages';
import { useServices } from '../../services';
import { Button } from '../Button';
import { Columns } from '../layout/Columns';
import { Stack } from '../layout/Stack';
import { useCopyText } from '../useCopyText';
import { QrCode } from './QrCode';

const useMessages = defineMessages('printableQrCode', {
  copyLink: { en: 'Copy link', pl: 'Kopiuj link' },
  print: { en: 'Print poster', pl: 'Drukuj' },
});

interface Poster {
  title: string;
  lines: string[];
}

interface PrintableQrCodeProps {
  /** The link that the code opens. */
  value: string;
  label: string;
  poster: Poster;
}

async function buildPosterHtml(link: string, { title, lines }: Poster): Promise<string> {
  return `<!doctype html><meta charset="utf-8"><title>${escapeHtml(title)}</title>
    <style>
      body { margin: 15mm; font: 18pt/1.4 sans-serif; text-align: center; overflow-wrap: anywhere }
      h1 { font-size: 32pt; line-height: 1.2 }
      svg { width: 130mm }
    </style>
    <h1>${escapeHtml(title)}</h1>
    ${await renderQrCode(link, { type: 'svg' })}
    ${lines.map((line) => `<p>${escapeHtml(line)}</p>`).join('')}`;
}

/** The QR code of a link, with buttons that copy the link and print the code as an A4 poster. */
export function PrintableQrCode({ value, label, poster }: PrintableQrCodeProps): ReactElement {
  const t = useMessages();
  const copyText = useCopyText();
  const { files } = useServices().platform;
  return (
    <Stack gap="lg">
      <QrCode value={value} label={label} />
      <Columns minColumnWidth={150} gap="sm">
        <Button icon={Link} label={t('copyLink')} onPress={() => copyText(value)} />
        <Button
          icon={Printer}
          label={t('print')}
          onPress={async () => files.printHtml(await buildPosterHtml(value, poster))}
        />
      </Columns>
    </Stack>
  );
}
