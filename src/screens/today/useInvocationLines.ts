import { getRojInvocationId, loadPassages } from '../../features/prayers/prayerCatalog';
import { convertScript } from '../../features/prayers/prayerScript';
import { useSetting } from '../../hooks/useSettings';

/** Returns the first verse of the invocation of `rojIndex`, in the script of the reader. */
export function useInvocationLines(rojIndex: number): string[] {
  const script = useSetting('prayerScript');
  const lines =
    loadPassages(getRojInvocationId(rojIndex)).find(passage => passage.kind === 'verse')?.lines ?? [];
  return lines.filter(line => typeof line === 'string').map(line => convertScript(line, script));
}
