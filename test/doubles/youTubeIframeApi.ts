/** Runs in the page. Models the documented IFrame Player API, with a clock that only seeks move. */
function defineIframeApi() {
  const STATES = { unstarted: -1, playing: 1, paused: 2 };

  function Player(_containerId, { videoId, events }) {
    const setState = (state) => {
      this.state = state;
      setTimeout(() => events.onStateChange({ target: this, data: state }));
    };
    Object.assign(this, {
      videoId,
      playerInfo: {},
      state: STATES.unstarted,
      currentTime: 0,
      playVideo: () => setState(STATES.playing),
      pauseVideo: () => setState(STATES.paused),
      seekTo: (seconds) => {
        this.currentTime = seconds;
        if (this.state === STATES.unstarted) setState(STATES.playing);
      },
      getCurrentTime: () => this.currentTime,
      getDuration: () => 60,
      getVideoLoadedFraction: () => 1,
      setPlaybackRate: () => undefined,
      destroy: () => undefined,
    });
    window.youTubePlayer = this;
    setTimeout(() => events.onReady({ target: this }));
  }

  window.YT = { Player };
  window.onYouTubeIframeAPIReady();
}

/** Answers the request for YouTube's script locally. The player becomes `window.youTubePlayer`. */
export function stubYouTubeIframeApi(page) {
  return page.route("https://www.youtube.com/iframe_api", (route) =>
    route.fulfill({ contentType: "text/javascript", body: `(${defineIframeApi})()` }),
  );
}
