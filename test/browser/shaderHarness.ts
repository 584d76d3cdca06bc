import {readFileSync} from 'node:fs';
import path from 'node:path';
import type {Page} from '@playwright/test';

const SHADER_DIRECTORY = path.join(
  __dirname,
  '../../modules/recorder/android/src/main/assets/shaders',
);

/** RGBA values from 0 to 1, with the top row first. */
export type Texture = {size: number[]; values: number[]};

export type ShaderInput = {
  cameraShader: 'camera_sdr.glsl' | 'camera_hlg.glsl';
  width: number;
  height: number;
  camera: Texture;
  surfaceTextureMatrix: number[];
  frameTransform: number[];
  lut?: {texture: Texture; intensity: number};
  watermark?: {texture: Texture; transform: number[]};
};

function readShader(fileName: string): string {
  return readFileSync(path.join(SHADER_DIRECTORY, fileName), 'utf8');
}

/** Runs the Android shaders in WebGL2 and returns RGB values from 0 to 255, with the top row first. */
export function renderFrame(page: Page, input: ShaderInput): Promise<number[]> {
  // WebGL has no external textures. The rest of the source is unchanged.
  const cameraSource = readShader(input.cameraShader)
    .replace(/^#extension .*$/m, '')
    .replace(/samplerExternalOES|__samplerExternal2DY2YEXT/, 'highp sampler2D');
  return page.evaluate(drawInPage, {
    ...input,
    vertexSource: readShader('frame.vert'),
    fragmentSource: `${cameraSource}\n${readShader('frame.frag')}`,
  });
}

/** Runs in the page, and sets the state that FrameProgram.kt sets. */
function drawInPage(
  input: ShaderInput & {vertexSource: string; fragmentSource: string},
): number[] {
  const {width, height, lut, watermark} = input;
  const gl = new OffscreenCanvas(width, height).getContext('webgl2', {
    antialias: false,
  })!;
  const program = gl.createProgram();
  for (const [type, source] of [
    [gl.VERTEX_SHADER, input.vertexSource],
    [gl.FRAGMENT_SHADER, input.fragmentSource],
  ] as const) {
    const shader = gl.createShader(type)!;
    gl.shaderSource(shader, source);
    gl.compileShader(shader);
    if (!gl.getShaderParameter(shader, gl.COMPILE_STATUS)) {
      throw new Error(`Compiling failed: ${gl.getShaderInfoLog(shader)}`);
    }
    gl.attachShader(program, shader);
  }
  gl.linkProgram(program);
  if (!gl.getProgramParameter(program, gl.LINK_STATUS)) {
    throw new Error(`Linking failed: ${gl.getProgramInfoLog(program)}`);
  }
  gl.useProgram(program);

  const findUniform = (name: string): WebGLUniformLocation => {
    const location = gl.getUniformLocation(program, name);
    if (location === null) {
      throw new Error(`The program has no uniform ${name}`);
    }
    return location;
  };

  const samplers = [
    ['uCamera', input.camera],
    ['uLut', lut?.texture],
    ['uWatermark', watermark?.texture],
  ] as const;
  samplers.forEach(([name, texture], unit) => {
    gl.uniform1i(findUniform(name), unit);
    if (texture === undefined) {
      return;
    }
    const [x = 0, y = 0, z] = texture.size;
    const target = z === undefined ? gl.TEXTURE_2D : gl.TEXTURE_3D;
    const data = new Float32Array(texture.values);
    gl.activeTexture(gl.TEXTURE0 + unit);
    gl.bindTexture(target, gl.createTexture());
    gl.texParameteri(target, gl.TEXTURE_MIN_FILTER, gl.LINEAR);
    gl.texParameteri(target, gl.TEXTURE_WRAP_S, gl.CLAMP_TO_EDGE);
    gl.texParameteri(target, gl.TEXTURE_WRAP_T, gl.CLAMP_TO_EDGE);
    gl.texParameteri(target, gl.TEXTURE_WRAP_R, gl.CLAMP_TO_EDGE);
    if (z === undefined) {
      gl.texImage2D(target, 0, gl.RGBA16F, x, y, 0, gl.RGBA, gl.FLOAT, data);
    } else {
      gl.texImage3D(target, 0, gl.RGBA16F, x, y, z, 0, gl.RGBA, gl.FLOAT, data);
    }
  });

  const {frameTransform, surfaceTextureMatrix: matrix} = input;
  gl.uniformMatrix3fv(findUniform('uFrameTransform'), false, frameTransform);
  gl.uniformMatrix4fv(findUniform('uSurfaceTextureMatrix'), false, matrix);
  gl.uniform1f(findUniform('uLutIntensity'), lut?.intensity ?? 0);
  gl.uniform1i(findUniform('uHasWatermark'), watermark ? 1 : 0);
  if (watermark) {
    const location = findUniform('uWatermarkTransform');
    gl.uniformMatrix3fv(location, false, watermark.transform);
  }

  const corners = new Float32Array([0, 0, 1, 0, 0, 1, 1, 1]);
  gl.bindBuffer(gl.ARRAY_BUFFER, gl.createBuffer());
  gl.bufferData(gl.ARRAY_BUFFER, corners, gl.STATIC_DRAW);
  gl.vertexAttribPointer(0, 2, gl.FLOAT, false, 0, 0);
  gl.enableVertexAttribArray(0);
  gl.drawArrays(gl.TRIANGLE_STRIP, 0, 4);

  return Array.from({length: height}).flatMap((_, y) => {
    const row = new Uint8Array(width * 4);
    gl.readPixels(0, height - 1 - y, width, 1, gl.RGBA, gl.UNSIGNED_BYTE, row);
    return [...row].filter((_value, index) => index % 4 !== 3);
  });
}
