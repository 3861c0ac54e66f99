import { act, screen } from 'expo-router/testing-library';
import { router } from 'expo-router';
import { CATEGORY_IDS } from '@/constants/categories';
import { renderApp, waitForIdle } from '@/dev/testing/render-app';
import { listCategoryCalculators } from '@/lib/calculators/registry';

/** A phone throws for text outside a Text element, which a browser draws without complaint. */
function listBareTexts(node) {
  if (typeof node === 'string' || /Text|TSpan/.test(node.type)) return [];
  const children = node.children ?? [];
  return [...children.filter((child) => typeof child === 'string'), ...children.flatMap(listBareTexts)];
}

describe.each(CATEGORY_IDS)('the %s calculators', (categoryId) => {
  it('render to their footer with the native components', async () => {
    await renderApp('/settings');
    for (const { id } of listCategoryCalculators(categoryId)) {
      act(() => router.replace(`/calculator/${id}`));
      await waitForIdle();
      expect({
        id,
        hasFooter: screen.queryByText('How it’s calculated') !== null,
        bareTexts: [screen.toJSON()].flat().flatMap(listBareTexts),
      }).toEqual({ id, hasFooter: true, bareTexts: [] });
    }
  });
});
