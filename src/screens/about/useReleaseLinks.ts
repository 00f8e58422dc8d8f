import { useServices } from '../../hooks/useServices';
import { useTranslation } from '../../hooks/useTranslation';
import type { ReleaseLinkName } from '../../services/release';
import { showToast } from '../../store/toast';

interface ReleaseLink {
  name: ReleaseLinkName;
  label: string;
  open(): Promise<void>;
}

/** Returns those of `names` that this release has a URL for. */
export function useReleaseLinks(
  names: readonly ReleaseLinkName[],
): ReleaseLink[] {
  const { t } = useTranslation();
  const { links, release } = useServices();

  async function openUrl(url: string) {
    if (await links.open(url)) return;
    const address = url.replace(/^mailto:/, '');
    showToast({ message: t('about.cannotOpen', { address }) });
  }

  return names.flatMap(name => {
    const url = release.links[name];
    return url
      ? { name, label: t(`about.links.${name}`), open: () => openUrl(url) }
      : [];
  });
}
