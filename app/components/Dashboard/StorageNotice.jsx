import { storageWarning } from '../../utils/storageWarning';
import { Notice } from '../common';

export default function StorageNotice({ warning }) {
  const words = warning && storageWarning(warning);
  return words ? <Notice tone="warning" {...words} /> : null;
}
