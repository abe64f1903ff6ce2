@import "tailwindcss" source(none);
@import "uniwind";

@source "./app";
@source "./components";

@layer theme {
  :root {
    @variant light {
      --color-background: #f1f4f4;
      --color-card: #ffffff;
      --color-fill: #e3e8e7;
      --color-separator: #dde3e2;
      --color-outline: #7b8886;
      --color-foreground: #101918;
      --color-muted: #52605e;
      --color-accent: #0a736e;
      --color-accent-soft: #dcefed;
      --color-on-accent: #ffffff;
      --color-session: #7a4700;
      --color-session-soft: #ffe9bd;
      --color-danger: #b8231b;
      --color-danger-soft: #fbe4e1;
      --color-chart-1: #0b7a75;
      --color-chart-2: #2f6fde;
      --color-chart-3: #8a56d6;
      --color-chart-4: #5f9a1f;
      --color-chart-5: #66757f;
    }

    @variant dark {
      --color-background: #0a0d0d;
      --color-card: #1a1f1f;
      --color-fill: #2a3130;
      --color-separator: #2d3534;
      --color-outline: #74817f;
      --color-foreground: #f3f7f6;
      --color-muted: #a3b0ae;
      --color-accent: #2dd4bf;
      --color-accent-soft: #113531;
      --color-on-accent: #04211e;
      --color-session: #ffc555;
      --color-session-soft: #3a2a08;
      --color-danger: #ff8a80;
      --color-danger-soft: #3d1815;
      --color-chart-1: #2dd4bf;
      --color-chart-2: #6ba2ff;
      --color-chart-3: #b993f5;
      --color-chart-4: #a3d65c;
      --color-chart-5: #93a3ad;
    }
  }
}
