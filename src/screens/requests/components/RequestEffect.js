import { Notice } from '../../../components';
import { describeEffect } from '../describeEffect';
import { NoticePlaceholder } from './NoticePlaceholder';

/** What approving `request` would do to the roster. A claim does nothing to it. */
export function RequestEffect({ request, previewQuery }) {
  if (request.type === 'overtime') return null;
  if (!previewQuery.data) return <NoticePlaceholder query={previewQuery} />;
  return <Notice {...describeEffect(request, previewQuery.data)} />;
}
