import type { GeneratedFile } from '@rehal/domain';

const REPORT_TYPES = {
  pdf: 'application/pdf',
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
};

export function generatedFile(title: string, type: keyof typeof REPORT_TYPES, bytes: Buffer): GeneratedFile {
  const name =
    title
      .match(/[\p{L}\p{N}]+/gu)
      ?.join('-')
      .slice(0, 80) ?? 'Rehal';
  return { name: `${name}.${type}`, mime: REPORT_TYPES[type], base64: bytes.toString('base64') };
}
