import { sumBy } from 'es-toolkit';

import { getElement } from '../dom';
import { fetchText } from '../requests';

const PRELOAD_MARGIN = '150% 0px';
const RETRY_DELAY_MS = 3000;

export type Tile = HTMLAnchorElement;
export type Step = 1 | -1;

function getItemCount(block: HTMLElement): number {
  return Number(block.dataset.itemCount);
}

/** The stylesheet derives an empty block's height from its item count. */
function setItemCount(block: HTMLElement, itemCount: number) {
  block.dataset.itemCount = String(itemCount);
  block.style.setProperty('--item-count', String(itemCount));
}

function listTiles(block: HTMLElement): Tile[] {
  return [...block.querySelectorAll('a')];
}

/** Keeps tiles only in the blocks near the viewport, so the page is light at any album size. */
export function createGrid() {
  const blocks = [...document.querySelectorAll<HTMLElement>('.block')];
  const offlineNotice = getElement('offline');
  const nearbyBlocks = new Set<HTMLElement>();
  const pendingLoads = new Map<HTMLElement, Promise<boolean>>();

  async function fetchBlock(block: HTMLElement): Promise<boolean> {
    const result = await fetchText(block.dataset.url ?? '');
    pendingLoads.delete(block);
    offlineNotice.hidden = result.status !== 'unreachable';
    if (result.status === 'gone') location.reload();
    if (result.status !== 'ok') return false;
    // The server rendered and escaped this fragment.
    block.innerHTML = result.text;
    setItemCount(block, block.childElementCount);
    return true;
  }

  /** Resolves to whether `block` now holds its tiles. */
  async function loadBlock(block: HTMLElement): Promise<boolean> {
    if (block.hasChildNodes()) return true;
    const load = pendingLoads.get(block) ?? fetchBlock(block);
    pendingLoads.set(block, load);
    return load;
  }

  async function updateBlock(block: HTMLElement) {
    if (nearbyBlocks.has(block) && !(await loadBlock(block))) {
      setTimeout(() => void updateBlock(block), RETRY_DELAY_MS);
    }
    const isNeeded = nearbyBlocks.has(block) || block.contains(document.activeElement);
    if (!isNeeded) block.replaceChildren();
  }

  function handleIntersections(entries: IntersectionObserverEntry[]) {
    for (const { target, isIntersecting } of entries) {
      const block = target as HTMLElement;
      if (isIntersecting) nearbyBlocks.add(block);
      else nearbyBlocks.delete(block);
      void updateBlock(block);
    }
  }

  const observer = new IntersectionObserver(handleIntersections, { rootMargin: PRELOAD_MARGIN });
  for (const block of blocks) {
    setItemCount(block, getItemCount(block));
    observer.observe(block);
  }

  return {
    /** Returns null for a link that is not in the grid. */
    findPosition(tile: Tile): { index: number; totalCount: number } | null {
      const block = blocks.find((candidate) => candidate.contains(tile));
      if (!block) return null;
      const precedingCount = sumBy(blocks.slice(0, blocks.indexOf(block)), getItemCount);
      const index = precedingCount + listTiles(block).indexOf(tile);
      return { index, totalCount: sumBy(blocks, getItemCount) };
    },

    /** Resolves to undefined at either end of the album, and if the next block cannot be loaded. */
    async findAdjacentTile(tile: Tile, step: Step): Promise<Tile | undefined> {
      const sibling = step === 1 ? tile.nextElementSibling : tile.previousElementSibling;
      const blockIndex = blocks.findIndex((block) => block.contains(tile));
      if (blockIndex === -1) return undefined;
      if (sibling) return sibling as Tile;
      const furtherBlocks =
        step === 1 ? blocks.slice(blockIndex + 1) : blocks.slice(0, blockIndex).reverse();
      for (const block of furtherBlocks) {
        if (!(await loadBlock(block))) return undefined;
        if (block.hasChildNodes()) return listTiles(block).at(step === 1 ? 0 : -1);
      }
      return undefined;
    },
  };
}

export type Grid = ReturnType<typeof createGrid>;
