// Standard PDF fonts have no Unicode mapping, so Polish letters get the codes from 128 by glyph name.
const POLISH_GLYPH_NAMES = {
  ą: 'aogonek',
  ć: 'cacute',
  ę: 'eogonek',
  ł: 'lslash',
  ń: 'nacute',
  ó: 'oacute',
  ś: 'sacute',
  ź: 'zacute',
  ż: 'zdotaccent',
};
const FIRST_POLISH_CODE = 128;

function encodeText(text: string): string {
  const codes = [...text].map((character) => {
    const letterIndex = Object.keys(POLISH_GLYPH_NAMES).indexOf(character);
    return letterIndex === -1 ? character.charCodeAt(0) : FIRST_POLISH_CODE + letterIndex;
  });
  return `<${Buffer.from(codes).toString('hex')}>`;
}

/** Builds a one-page A4 PDF. The text is limited to ASCII and lower-case Polish letters. */
export function buildPdf(title: string, lines: string[]): Buffer {
  const lineCommands = lines.map((line) => `T* ${encodeText(line)} Tj`).join('\n');
  const content = `BT /F1 20 Tf 60 770 Td ${encodeText(title)} Tj /F1 12 Tf 24 TL T*\n${lineCommands}\nET`;
  const differences = `${FIRST_POLISH_CODE} /${Object.values(POLISH_GLYPH_NAMES).join(' /')}`;
  const objects = [
    '<< /Type /Catalog /Pages 2 0 R >>',
    '<< /Type /Pages /Kids [3 0 R] /Count 1 >>',
    '<< /Type /Page /Parent 2 0 R /MediaBox [0 0 595 842] /Contents 4 0 R /Resources << /Font << /F1 5 0 R >> >> >>',
    `<< /Length ${content.length} >>\nstream\n${content}\nendstream`,
    `<< /Type /Font /Subtype /Type1 /BaseFont /Helvetica /Encoding << /Differences [${differences}] >> >>`,
  ];

  let body = '%PDF-1.4\n';
  let crossReferences = `xref\n0 ${objects.length + 1}\n0000000000 65535 f \n`;
  for (const [index, object] of objects.entries()) {
    crossReferences += `${String(body.length).padStart(10, '0')} 00000 n \n`;
    body += `${index + 1} 0 obj\n${object}\nendobj\n`;
  }
  const trailer = `trailer\n<< /Size ${objects.length + 1} /Root 1 0 R >>\nstartxref\n${body.length}\n%%EOF\n`;
  return Buffer.from(body + crossReferences + trailer);
}
