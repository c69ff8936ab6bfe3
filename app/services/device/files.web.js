import { MINUTE } from '@prestart/domain';

export function pickFile() {
  const input = Object.assign(document.createElement('input'), { type: 'file', accept: '.csv,.tsv,.txt,.xlsx' });
  return new Promise((resolve) => {
    input.oncancel = () => resolve(null);
    input.onchange = () => {
      const [file] = input.files;
      resolve(file && { name: file.name, size: file.size, read: () => file.arrayBuffer() });
    };
    input.click();
  });
}

export async function deliverCsv(name, bytes) {
  const href = URL.createObjectURL(new Blob([bytes], { type: 'text/csv' }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), MINUTE);
}
