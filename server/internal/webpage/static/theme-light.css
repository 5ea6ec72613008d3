:root {
  color-scheme: light;
  --header: #085ca7;
  --on-header: #ffffff;
  --on-header-muted: #e3effb;
  --header-surface: rgb(255 255 255 / 14%);
  --primary: #085ca7;
  --on-primary: #ffffff;
  --background: #f1f2f7;
  --card: #ffffff;
  --text: #121820;
  --text-muted: #56606e;
  --border: #dde1ea;
  --input-border: #7f8997;
  --info: #085ca7;
  --info-surface: #e3effb;
  --warning: #8a4b00;
  --warning-surface: #fff0d6;
  --success: #11672b;
  --success-surface: #dff4e4;
  --danger: #b3261e;
  --danger-surface: #fde7e5;
  --neutral: #56606e;
  --neutral-surface: #e6e9ef;
  --paper: #ffffff;
  --shadow: 0 1px 2px rgb(18 24 32 / 7%);
}
