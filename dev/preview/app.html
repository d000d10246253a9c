<!doctype html>
<html lang="en-GB">
  <meta charset="utf-8" />
  <meta name="viewport" content="width=device-width, initial-scale=1" />
  <title>Akin</title>
  <link rel="icon" href="data:," />
  <div id="root"></div>
  <script type="module" src="./main.ts"></script>
</html>
