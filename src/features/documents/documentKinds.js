export const DOCUMENT_KINDS = ['id', 'income', 'credit', 'reference'];

export const DOCUMENT_ICONS = {
  id: 'card-account-details-outline',
  income: 'cash-multiple',
  credit: 'shield-check-outline',
  reference: 'file-sign',
};

export const PDF_MIME_TYPE = 'application/pdf';
