import { dayText, rupiahInWords, rupiahText, type PaymentProof, type ReceiptFacts } from '@rehal/domain';
import { upperFirst } from 'es-toolkit';
import type { LayoutOf } from '../core/topic';
import { facts, heading, paragraph, PRINT_COLORS, signatures, table, type TableRow } from '../print';

export const methodText = ({ method, sender_bank }: Pick<PaymentProof, 'method' | 'sender_bank'>): string =>
  method === 'cash' ? 'Tunai' : sender_bank ? `Transfer dari ${sender_bank}` : 'Transfer';

export const receiptLayout: LayoutOf<ReceiptFacts> = (document) => {
  const { number, student_name, class_name, letterhead, void_reason, facts: receipt } = document;
  const rows = receipt.lines.map(({ title, owed, amount }, index): TableRow => [
    index + 1,
    title,
    ...[owed, amount, owed - amount].map(rupiahText),
  ]);
  if (receipt.excess > 0) rows.push([rows.length + 1, 'Kelebihan pembayaran', null, rupiahText(receipt.excess), null]);

  const standing =
    void_reason !== null
      ? paragraph(`DIBATALKAN: ${void_reason}`, { bold: true, color: PRINT_COLORS.alarm })
      : receipt.remaining > 0
        ? paragraph(`Sisa tagihan: ${rupiahText(receipt.remaining)}`, { size: 13, bold: true })
        : paragraph('LUNAS', { size: 18, bold: true, color: PRINT_COLORS.accent });

  return {
    blocks: [
      heading('KWITANSI', `Nomor ${number}`),
      facts([
        ['Telah terima dari', student_name],
        ['NIS', receipt.nis ?? '-'],
        ['Kelas', class_name],
        ['Tanggal bayar', dayText(receipt.paid_on)],
        ['Cara bayar', methodText(receipt)],
      ]),
      table({
        columns: [
          { header: 'No', width: 5, align: 'center' },
          { header: 'Untuk pembayaran', width: 36 },
          { header: 'Tagihan', width: 16, align: 'right' },
          { header: 'Dibayar', width: 16, align: 'right' },
          { header: 'Sisa', width: 16, align: 'right' },
        ],
        rows,
        total: [null, 'Jumlah', null, rupiahText(receipt.total), rupiahText(receipt.remaining)],
      }),
      facts([
        ['Uang sejumlah', rupiahText(receipt.total)],
        ['Terbilang', upperFirst(rupiahInWords(receipt.total))],
      ]),
      standing,
      signatures({
        above: [[letterhead.city, dayText(receipt.issued_on)].filter(Boolean).join(', '), 'Petugas'],
        name: receipt.officer,
      }),
    ],
  };
};
