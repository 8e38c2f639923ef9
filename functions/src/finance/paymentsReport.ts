import { dayText, schoolDate, sumRupiah, type PaymentProof, type WayToPay } from '@rehal/domain';
import { groupBy, sortBy } from 'es-toolkit';
import { AggregateField } from 'firebase-admin/firestore';
import { list } from '../core/database';
import type { Handler } from '../core/topic';
import { spreadsheetFile, type TableColumn } from '../print';
import { paymentsBetween, paymentsToSum } from './queries';
import { methodText } from './receiptLayout';

/** Firestore does the adding, at one read per thousand payments. */
export const sumPayments: Handler<'sumPayments'> = async ({ from, to }, { db }) => {
  async function sumOf(method: WayToPay) {
    const query = db.query(paymentsToSum, { review: 'approved', method, transfer_date: [from, to] });
    return (await query.aggregate({ sum: AggregateField.sum('amount') }).get()).data().sum;
  }
  const [cash, transfer] = await Promise.all([sumOf('cash'), sumOf('transfer')]);
  return { cash, transfer };
};

/** The lines of a payment's receipts, an excess among them. */
const receiptLinesOf = (payment: PaymentProof) =>
  payment.receipts.flatMap(({ number, student_id, total }) => {
    const lines = payment.allocations.filter((line) => line.student_id === student_id && line.amount > 0);
    const excess = total - sumRupiah(lines, (line) => line.amount);
    if (lines[0] && excess > 0) lines.push({ ...lines[0], title: 'Kelebihan pembayaran', amount: excess });
    return lines.map((line) => ({ ...line, number, paid_on: payment.transfer_date }));
  });

const PAID_ON_COLUMN: TableColumn = { header: 'Tanggal bayar', width: 14 };
const NUMBER_COLUMN: TableColumn = { header: 'Nomor kwitansi', width: 20 };
const NAME_COLUMN: TableColumn = { header: 'Siswa', width: 32 };
const BILL_COLUMN: TableColumn = { header: 'Tagihan', width: 32 };
const RECEIVED_COLUMN: TableColumn = { header: 'Diterima (Rp)', width: 16, align: 'right' };

/** A voided payment keeps its row, so that every number is accounted for, and adds nothing to a total. */
export const exportPayments: Handler<'exportPayments'> = async ({ from, to }, { db, school }) => {
  const query = db.query(paymentsBetween, { review: ['approved', 'voided'], transfer_date: [from, to] });
  const payments = (await list(query)).reverse();
  const lines = payments.filter((payment) => payment.review === 'approved').flatMap(receiptLinesOf);
  const total = sumRupiah(lines, (line) => line.amount);
  const titles = [school.name, `Pembayaran ${dayText(from)} – ${dayText(to)}`];
  return spreadsheetFile(
    `Pembayaran ${from} ${to}`,
    {
      name: 'Pembayaran',
      titles,
      columns: [
        PAID_ON_COLUMN,
        NUMBER_COLUMN,
        NAME_COLUMN,
        { header: 'Cara bayar', width: 22 },
        RECEIVED_COLUMN,
        { header: 'Tanggal kwitansi', width: 16 },
        { header: 'Petugas', width: 24 },
        { header: 'Keterangan', width: 40 },
      ],
      rows: payments.map(({ receipts, reviewed, voided, ...payment }) => [
        payment.transfer_date,
        receipts.map((receipt) => receipt.number).join(', '),
        receipts.map((receipt) => receipt.student_name).join(', '),
        methodText(payment),
        voided ? 0 : payment.amount,
        reviewed && schoolDate(new Date(reviewed.at), school.zone),
        reviewed && reviewed.by_name,
        voided && `DIBATALKAN oleh ${voided.by_name}: ${payment.reason}`,
      ]),
      total: ['Jumlah', null, null, null, total, null, null, null],
    },
    {
      name: 'Rincian',
      titles,
      columns: [
        PAID_ON_COLUMN,
        NUMBER_COLUMN,
        NAME_COLUMN,
        { header: 'Kelas', width: 12 },
        BILL_COLUMN,
        RECEIVED_COLUMN,
      ],
      rows: lines.map((line) => [
        line.paid_on,
        line.number,
        line.student_name,
        line.class_name,
        line.title,
        line.amount,
      ]),
      total: ['Jumlah', null, null, null, null, total],
    },
    {
      name: 'Per tagihan',
      titles,
      columns: [BILL_COLUMN, RECEIVED_COLUMN],
      rows: Object.entries(groupBy(sortBy(lines, ['due']), (line) => line.title)).map(([title, some]) => [
        title,
        sumRupiah(some, (line) => line.amount),
      ]),
      total: ['Jumlah', total],
    },
  );
};
