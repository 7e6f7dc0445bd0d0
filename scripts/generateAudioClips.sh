#!/bin/sh
# Regenerates assets/audio/*.wav. Requires Debian's festival, festvox-us-slt-hts and sox.
set -eu

output_directory="$(dirname "$0")/../assets/audio"
raw_file="$(mktemp)"
trap 'rm -f "$raw_file"' EXIT

# Arguments: clip name, text. Trims the silence at both ends, so that a cue starts on time.
generate_speech() {
  echo "$2" | text2wave -eval '(voice_cmu_us_slt_arctic_hts)' -o "$raw_file"
  sox -D -t wav "$raw_file" -c 1 -b 16 "$output_directory/$1.wav" gain -n -6 highpass 80 \
    silence 1 0.002 -52d reverse silence 1 0.005 -52d fade t 0.01 reverse fade t 0.002 \
    rate 22050 gain -n -1
}

# Arguments: clip name, frequency in Hz, duration in seconds.
generate_tone() {
  sox -D -n -r 22050 -c 1 -b 16 "$output_directory/$1.wav" synth "$3" sine "$2" gain -3 \
    fade t 0.001 "$3" 0.02 gain -n -1
}

generate_speech get-ready 'get ready.'
generate_speech three 'three.'
generate_speech two 'two.'
generate_speech one 'one.'
generate_speech go 'go.'
generate_speech interval-two 'interval two.'
generate_speech interval-three 'interval three.'
generate_speech interval-four 'interval four.'
generate_speech work 'work.'
generate_speech rest 'rest.'
generate_speech next-station 'next station.'
generate_speech finished 'finished.'
generate_speech on-your-marks 'on your marks.'
generate_speech set 'set.'
generate_tone low-tone 520 0.15
generate_tone beep 1500 0.25
