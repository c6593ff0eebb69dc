import { createGrid } from './grid';
import { createViewer } from './viewer';

const viewer = createViewer(createGrid());

document.addEventListener('click', (event) => {
  const opensNewTab = event.metaKey || event.ctrlKey || event.shiftKey;
  if (opensNewTab || !(event.target instanceof Element)) return;
  const link = event.target.closest<HTMLAnchorElement>('a[data-kind]');
  if (!link) return;
  event.preventDefault();
  viewer.openLink(link);
});
