module.exports = {
  presets: ['babel-preset-expo'],
  overrides: [
    {
      // The router requires this whole index. As on a phone, each of its parts
      // then loads on first use.
      test: (file) => /react-native-web.dist.index\.js$/.test(file),
      plugins: [
        ['@babel/plugin-transform-modules-commonjs', { lazy: () => true }],
      ],
    },
  ],
};
