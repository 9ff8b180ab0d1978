/** Runs in the browser: leaves WebGL2 only the extensions that every supported iPhone has. */
export function limitWebGlToIphone() {
  const offered = [
    'EXT_color_buffer_float',
    'EXT_color_buffer_half_float',
    'EXT_texture_filter_anisotropic',
    'KHR_parallel_shader_compile',
    'WEBGL_debug_renderer_info',
    'WEBGL_lose_context',
    'WEBGL_multi_draw',
  ];
  const context = WebGL2RenderingContext.prototype;
  const { getExtension, getSupportedExtensions } = context;
  Object.assign(context, {
    getExtension(name: string) {
      return offered.includes(name)
        ? Reflect.apply(getExtension, this, [name])
        : null;
    },
    getSupportedExtensions() {
      return (
        getSupportedExtensions
          .call(this)
          ?.filter(name => offered.includes(name)) ?? null
      );
    },
  });
}
