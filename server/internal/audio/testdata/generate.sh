#!/bin/sh
# Writes the fixtures of this directory with ffmpeg. Each holds a tone of 3 seconds.
set -eu
cd "$(dirname "$0")"

encode() {
  ffmpeg -v error -y -f lavfi -i sine=duration=3:sample_rate=16000 "$@"
}

encode -q:a 9 variable-bit-rate.mp3
encode -b:a 8k -write_xing 0 no-frame-count.mp3
encode -b:a 8k index-last.m4a
encode -b:a 8k -frag_duration 1000000 -movflags empty_moov fragmented.m4a
encode -b:a 8k -frag_duration 1000000 fragmented-after-index.m4a
encode -b:a 8k -c:a libopus opus.mp4
encode -b:a 8k -c:a libmp3lame mp3-in.wav
encode -f lavfi -i color=size=16x16:duration=3 -b:a 32k -c:a libmp3lame video-with-mp3.mpg
