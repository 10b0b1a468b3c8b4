<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Your guide to Butterdish</title>
    <style>
      body {
        max-width: 44rem;
        margin: 2rem auto;
        padding: 0 1rem;
        font:
          20pt/1.45 Verdana,
          sans-serif;
      }
      section {
        display: flow-root;
        break-inside: avoid;
      }
      h1,
      h2 {
        color: #7a332f;
        line-height: 1.2;
      }
      li {
        margin-bottom: 0.5em;
      }
      img {
        display: block;
        width: 15rem;
        margin: 1rem auto;
      }
      @media (min-width: 38rem) {
        img {
          float: right;
          margin: 0 0 1rem 1.5rem;
        }
      }
    </style>
  </head>
  <body>
    <h1>Your guide to Butterdish</h1>
    <p>
      Butterdish is your own recipe box. It has no adverts and needs no password. On a phone,
      <b>Menu</b> at the top takes you everywhere.
    </p>
    <p>For bigger words, open <b>Settings</b> and choose a <b>Text size</b>.</p>

    <section>
      <h2>Add a recipe</h2>
      <img src="images/add.webp" alt="The five ways to add a recipe" />
      <ol>
        <li>Tap <b>Add</b>.</li>
        <li>
          Choose where the recipe is now. For a website or a video, copy its link first, then tap
          <b>Paste</b> and <b>Get the recipe</b>.
        </li>
        <li>Read it over, and tap <b>Save</b>.</li>
      </ol>
      <p>
        <b>Check this</b> means that Butterdish may have misread something. Compare it with the
        original.
      </p>
    </section>

    <section>
      <h2>Scan your cards</h2>
      <img src="images/review.webp" alt="A card above the recipe that was read from it" />
      <ol>
        <li>Tap <b>Add</b>, then <b>Scan a Stack</b>.</li>
        <li>Photograph each card, flat and in good light.</li>
        <li>Tap <b>Review recipes</b>.</li>
        <li>Compare the amounts with the card, then tap <b>Accept</b>.</li>
      </ol>
      <p>
        Butterdish can seldom read handwriting. Tap <b>Keep as a picture</b>, and cook from the card
        itself.
      </p>
    </section>

    <section>
      <h2>Cook for more or fewer</h2>
      <img src="images/recipe.webp" alt="A recipe with its Fewer, More, Half and Double buttons" />
      <p>Open a recipe. Tap <b>Fewer</b>, <b>More</b>, <b>Half</b> or <b>Double</b>.</p>
      <p>The list of ingredients changes. Amounts written inside the steps do not.</p>
      <p>
        <b>Print</b> and <b>Share</b> are here too. For a friend without Butterdish, choose
        <b>Send readable pages</b>.
      </p>
    </section>

    <section>
      <h2>Cook</h2>
      <img src="images/cook.webp" alt="One large step with a timer button" />
      <ol>
        <li>Tap <b>Cook</b>. The screen will stay on.</li>
        <li>Tap <b>Next</b> after each step.</li>
        <li>Where a step gives a time, tap its timer.</li>
      </ol>
      <p>
        To start a second dish, tap <b>Leave</b> and open that recipe. Butterdish keeps your place
        in each.
      </p>
    </section>

    <section>
      <h2>Use what you have</h2>
      <img src="images/pantry.webp" alt="Recipes that use eggs, flour and butter" />
      <p>
        Open <b>What can I make?</b> and type what is in the cupboard. The closest recipes come
        first.
      </p>
      <p>One tap puts what is missing on your <b>Shopping list</b>.</p>
    </section>

    <section>
      <h2>Keep your recipes safe</h2>
      <p>
        In <b>Settings</b>, tap <b>Save a backup</b> now and then, and keep that file somewhere
        else.
      </p>
      <p>
        To have the same box on every device, turn on <b>Sync with Google Drive</b> on each of them.
      </p>
      <p>If you delete a recipe by mistake, it waits under <b>Recently deleted</b> for 30 days.</p>
    </section>
  </body>
</html>
