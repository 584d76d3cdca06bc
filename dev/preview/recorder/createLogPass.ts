import type {LogProfile} from 'bothways-recorder';
import {convertBt709ToLinear} from '../../../domain/lut/colorConversion';
import {TABLE_LENGTH, TABLE_SIZE} from '../../../domain/lut/lutTable';
import {LOG_CURVES} from '../../../domain/lut/transferCurves';

export type Lut = {table: number[] | null; intensity: number};

/** Replaces the canvas's BT.709 picture with the log signal of its scene, mixed with the LUT's output. */
export type LogPass = (
  canvas: OffscreenCanvas,
  profile: LogProfile,
  lut: Lut | null,
) => void;

const VERTEX_SHADER = `#version 300 es
out vec2 position;
void main() {
  position = vec2(gl_VertexID & 1, gl_VertexID >> 1);
  gl_Position = vec4(position.x * 2.0 - 1.0, 1.0 - position.y * 2.0, 0.0, 1.0);
}`;

const FRAGMENT_SHADER = `#version 300 es
precision highp float;
uniform sampler2D frame;
uniform highp sampler3D logTable;
uniform highp sampler3D lutTable;
uniform float intensity;
in vec2 position;
out vec4 color;
vec3 sampleTable(highp sampler3D table, vec3 value) {
  return texture(table, (value * ${TABLE_SIZE - 1}.0 + 0.5) / ${TABLE_SIZE}.0).rgb;
}
void main() {
  vec3 signal = sampleTable(logTable, texture(frame, position).rgb);
  color = vec4(mix(signal, sampleTable(lutTable, signal), intensity), 1.0);
}`;

const TEXTURE_UNITS = {frame: 0, logTable: 1, lutTable: 2};

function buildLogTable(profile: LogProfile): number[] {
  const identityTable = Array.from({length: TABLE_LENGTH}, (_, index) => {
    const stride = 3 * TABLE_SIZE ** (index % 3);
    return (Math.floor(index / stride) % TABLE_SIZE) / (TABLE_SIZE - 1);
  });
  return convertBt709ToLinear(identityTable).map(LOG_CURVES[profile].encode);
}

function createProgram(gl: WebGL2RenderingContext): WebGLProgram {
  const program = gl.createProgram();
  for (const [type, source] of [
    [gl.VERTEX_SHADER, VERTEX_SHADER],
    [gl.FRAGMENT_SHADER, FRAGMENT_SHADER],
  ] as const) {
    const shader = gl.createShader(type)!;
    gl.shaderSource(shader, source);
    gl.compileShader(shader);
    gl.attachShader(program, shader);
  }
  gl.linkProgram(program);
  gl.useProgram(program);
  for (const [name, unit] of Object.entries(TEXTURE_UNITS)) {
    const target = name === 'frame' ? gl.TEXTURE_2D : gl.TEXTURE_3D;
    gl.uniform1i(gl.getUniformLocation(program, name), unit);
    gl.activeTexture(gl.TEXTURE0 + unit);
    gl.bindTexture(target, gl.createTexture());
    gl.texParameteri(target, gl.TEXTURE_MIN_FILTER, gl.LINEAR);
  }
  return program;
}

export function createLogPass(): LogPass {
  const output = new OffscreenCanvas(1, 1);
  const gl = output.getContext('webgl2', {antialias: false})!;
  const intensityLocation = gl.getUniformLocation(
    createProgram(gl),
    'intensity',
  );
  let uploadedProfile: LogProfile | null = null;
  let uploadedTable: number[] | null = null;

  function uploadTable(unit: number, table: number[]): void {
    const size = [TABLE_SIZE, TABLE_SIZE, TABLE_SIZE] as const;
    const data = new Float32Array(table);
    gl.activeTexture(gl.TEXTURE0 + unit);
    gl.texImage3D(
      gl.TEXTURE_3D,
      0,
      gl.RGB16F,
      ...size,
      0,
      gl.RGB,
      gl.FLOAT,
      data,
    );
  }

  return (canvas, profile, lut) => {
    if (profile !== uploadedProfile) {
      uploadedProfile = profile;
      uploadTable(TEXTURE_UNITS.logTable, buildLogTable(profile));
    }
    if (lut?.table && lut.table !== uploadedTable) {
      uploadedTable = lut.table;
      uploadTable(TEXTURE_UNITS.lutTable, lut.table);
    }
    output.width = canvas.width;
    output.height = canvas.height;
    gl.viewport(0, 0, canvas.width, canvas.height);
    gl.uniform1f(intensityLocation, lut?.table ? lut.intensity : 0);
    gl.activeTexture(gl.TEXTURE0 + TEXTURE_UNITS.frame);
    gl.texImage2D(gl.TEXTURE_2D, 0, gl.RGBA, gl.RGBA, gl.UNSIGNED_BYTE, canvas);
    gl.drawArrays(gl.TRIANGLE_STRIP, 0, 4);
    canvas.getContext('2d')!.drawImage(output, 0, 0);
  };
}
