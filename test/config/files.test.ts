import withFiles from '../../plugins/with-files';

it('declares all-files access and no other storage permission', () => {
  const config = withFiles({ name: 'app', slug: 'app' });

  expect(config.android?.permissions).toEqual(['android.permission.MANAGE_EXTERNAL_STORAGE']);
});
