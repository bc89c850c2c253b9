import type { SceneContext } from './scene';

/** Presses the last match, because a sheet's button follows the screen's button of the same name. */
export function pressButton({ page, selectText }: SceneContext, english: string, arabic: string) {
  return page
    .getByRole('button', { name: selectText(english, arabic) })
    .last()
    .click();
}
