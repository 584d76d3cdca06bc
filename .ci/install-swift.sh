#!/usr/bin/env bash
# Provides `swift`, `swiftc` and `swift-format` in $SWIFT_HOME/bin on a Debian host. Requires root.
# Swift is packaged from Debian 13 (trixie) onwards, so it runs in a trixie chroot.
set -euo pipefail

swift_home="${SWIFT_HOME:-/opt/bothways/swift}"
chroot_directory="$swift_home/root"

install_host_packages() {
  if ! command -v debootstrap >/dev/null || ! command -v ruby >/dev/null; then
    apt-get update -qq
    DEBIAN_FRONTEND=noninteractive apt-get install -y -qq --no-install-recommends debootstrap ruby
  fi
}

get_mirror_uri() {
  # shellcheck disable=SC2016 # $(REPO_URI) is an apt format field.
  apt-get indextargets --format '$(REPO_URI)' 'Label: Debian' 'Identifier: Packages' | sed -n 1p
}

install_toolchain() {
  [ -n "$(get_mirror_uri)" ] || apt-get update -qq
  rm -rf --one-file-system "$chroot_directory"
  unshare --mount debootstrap --variant=minbase trixie "$chroot_directory" "$(get_mirror_uri)"
  DEBIAN_FRONTEND=noninteractive chroot "$chroot_directory" \
    apt-get install -y -qq --no-install-recommends swiftlang swiftlang-dev libc6-dev libstdc++-14-dev
  touch "$chroot_directory/.installed"
}

# The wrapper bind-mounts the caller's checkout at the same path, so relative and absolute paths both resolve.
write_wrappers() {
  mkdir -p "$swift_home/bin"
  cat >"$swift_home/bin/.run-in-chroot" <<'WRAPPER'
#!/usr/bin/env bash
set -euo pipefail
chroot_directory="$(dirname "$(readlink -f "$0")")/../root"
checkout_directory="$(git rev-parse --show-toplevel 2>/dev/null || pwd -P)"
exec unshare --mount bash -ec '
  mkdir -p "$1$2"
  mount --bind "$2" "$1$2"
  mount -t proc proc "$1/proc"
  exec chroot "$1" env --chdir="$3" --unset=TMPDIR HOME=/root PATH=/usr/bin:/usr/libexec/swift/bin "${@:4}"
' bash "$chroot_directory" "$checkout_directory" "$(pwd -P)" "$(basename "$0")" "$@"
WRAPPER
  chmod +x "$swift_home/bin/.run-in-chroot"
  for command_name in swift swiftc swift-format; do
    ln -sf .run-in-chroot "$swift_home/bin/$command_name"
  done
}

mkdir -p "$swift_home"
exec 9>"$swift_home/.lock"
flock 9

install_host_packages
[ -f "$chroot_directory/.installed" ] || install_toolchain
write_wrappers
