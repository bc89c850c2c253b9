import type { Scene } from './scene';

export const scenes: Scene[] = [
  { name: 'tools', path: '/tools' },
  { name: 'tools-first-run', path: '/tools', scenario: 'empty', platform: 'ios' },
  {
    name: 'tools-scrolled',
    path: '/tools',
    prepare: ({ page }) =>
      page
        .getByRole('button')
        .last()
        .evaluate((tile) => tile.scrollIntoView({ block: 'start' })),
  },
];
