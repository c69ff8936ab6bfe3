import NoticeBlock from './NoticeBlock';
import { flagNotices } from '../../utils/recordModel/flags';

export default function FlagNotices({ flags }) {
  return flagNotices(flags).map((block) => <NoticeBlock key={block.id} block={block} />);
}
