// A phone needs none of what the web twin does.

export const resetAddress = () => {};
